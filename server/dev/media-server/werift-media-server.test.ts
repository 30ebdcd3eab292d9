import { describe } from 'vitest';
import { testMediaServerContract } from '../../test/media-server-contract.js';
import { createWeriftMediaServer } from './werift-media-server.js';

describe('werift media server', () => testMediaServerContract(createWeriftMediaServer));
