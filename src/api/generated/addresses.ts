/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  AddressInput,
  Country,
  ListCountriesParams,
  ListStaffShipmentsParams,
  SavedAddress,
  Shipment,
  ShipmentAddressInput,
  ShipmentPage,
  ShopQueueSummary,
  TrackingInput
} from './api.schemas';

import { sendRequest } from '../client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  export const listAddresses = (
    
 options?: SecondParameter<typeof sendRequest<SavedAddress[]>>,) => {
      return sendRequest<SavedAddress[]>(
      {url: `/addresses`, method: 'GET'
    },
      options);
    }
  export const saveAddress = (
    addressId: string,
    addressInput: AddressInput,
 options?: SecondParameter<typeof sendRequest<SavedAddress>>,) => {
      return sendRequest<SavedAddress>(
      {url: `/addresses/${addressId}`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: addressInput
    },
      options);
    }
  export const deleteAddress = (
    addressId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/addresses/${addressId}`, method: 'DELETE'
    },
      options);
    }
  export const listCountries = (
    params: ListCountriesParams,
 options?: SecondParameter<typeof sendRequest<Country[]>>,) => {
      return sendRequest<Country[]>(
      {url: `/countries`, method: 'GET',
        params
    },
      options);
    }
  export const getShipment = (
    shipmentId: string,
 options?: SecondParameter<typeof sendRequest<Shipment>>,) => {
      return sendRequest<Shipment>(
      {url: `/shipments/${shipmentId}`, method: 'GET'
    },
      options);
    }
  export const setShipmentAddress = (
    shipmentId: string,
    shipmentAddressInput: ShipmentAddressInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/shipments/${shipmentId}/address`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: shipmentAddressInput
    },
      options);
    }
  export const listStaffShipments = (
    params: ListStaffShipmentsParams,
 options?: SecondParameter<typeof sendRequest<ShipmentPage>>,) => {
      return sendRequest<ShipmentPage>(
      {url: `/staff/shipments`, method: 'GET',
        params
    },
      options);
    }
  export const getStaffShipment = (
    shipmentId: string,
 options?: SecondParameter<typeof sendRequest<Shipment>>,) => {
      return sendRequest<Shipment>(
      {url: `/staff/shipments/${shipmentId}`, method: 'GET'
    },
      options);
    }
  export const shipShipment = (
    shipmentId: string,
    trackingInput: TrackingInput,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/shipments/${shipmentId}/tracking`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: trackingInput
    },
      options);
    }
  export const deliverShipment = (
    shipmentId: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/staff/shipments/${shipmentId}/delivery`, method: 'POST'
    },
      options);
    }
  export const getShippingSummary = (
    
 options?: SecondParameter<typeof sendRequest<ShopQueueSummary>>,) => {
      return sendRequest<ShopQueueSummary>(
      {url: `/staff/shipping-summary`, method: 'GET'
    },
      options);
    }
  export type ListAddressesResult = NonNullable<Awaited<ReturnType<typeof listAddresses>>>
export type SaveAddressResult = NonNullable<Awaited<ReturnType<typeof saveAddress>>>
export type DeleteAddressResult = NonNullable<Awaited<ReturnType<typeof deleteAddress>>>
export type ListCountriesResult = NonNullable<Awaited<ReturnType<typeof listCountries>>>
export type GetShipmentResult = NonNullable<Awaited<ReturnType<typeof getShipment>>>
export type SetShipmentAddressResult = NonNullable<Awaited<ReturnType<typeof setShipmentAddress>>>
export type ListStaffShipmentsResult = NonNullable<Awaited<ReturnType<typeof listStaffShipments>>>
export type GetStaffShipmentResult = NonNullable<Awaited<ReturnType<typeof getStaffShipment>>>
export type ShipShipmentResult = NonNullable<Awaited<ReturnType<typeof shipShipment>>>
export type DeliverShipmentResult = NonNullable<Awaited<ReturnType<typeof deliverShipment>>>
export type GetShippingSummaryResult = NonNullable<Awaited<ReturnType<typeof getShippingSummary>>>
