import { z } from 'zod';
import { i18n } from '@/i18n';

export const createRequiredTextSchema = () => z.string().trim().min(1, i18n.t('required'));
