import type { LANGUAGES } from '../../db/schema/users.js';
import type { ProductKind } from '../ledger/product-handler.js';

interface CsvLabels {
  header: string[];
  sources: Record<ProductKind, string>;
}

export const CSV_LABELS: Record<(typeof LANGUAGES)[number], CsvLabels> = {
  en: {
    header: [
      'Date',
      'Source',
      'Item',
      'Gross',
      'Payment fee',
      'Commission',
      'Refunded',
      'Net',
      'Currency',
    ],
    sources: {
      post: 'Paid post',
      call: 'Call',
      session: 'Class',
      meetup: 'Meetup',
      greeting: 'Greeting',
      qa: 'Q&A',
      market: 'Shop',
      auction: 'Auction',
      souvenir: 'Souvenir',
    },
  },
  es: {
    header: [
      'Fecha',
      'Origen',
      'Artículo',
      'Bruto',
      'Tarifa de pago',
      'Comisión',
      'Reembolsado',
      'Neto',
      'Moneda',
    ],
    sources: {
      post: 'Publicación de pago',
      call: 'Llamada',
      session: 'Clase',
      meetup: 'Encuentro',
      greeting: 'Saludo',
      qa: 'Preguntas',
      market: 'Tienda',
      auction: 'Subasta',
      souvenir: 'Recuerdo',
    },
  },
};
