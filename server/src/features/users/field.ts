import { z } from 'zod';
import { FIELDS } from '../../db/schema/stars.js';

export const fieldSchema = z.enum(FIELDS).meta({ id: 'Field' });
