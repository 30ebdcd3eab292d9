import { z } from 'zod';
import { CASE_SOURCES, CASE_TARGET_TYPES, REPORT_CATEGORIES } from '../../db/schema/cases.js';
import { DECISION_RULES } from '../../db/schema/sanctions.js';

export const caseSourceSchema = z.enum(CASE_SOURCES).meta({ id: 'CaseSource' });
export const caseTargetTypeSchema = z.enum(CASE_TARGET_TYPES).meta({ id: 'CaseTargetType' });
export const reportCategorySchema = z.enum(REPORT_CATEGORIES).meta({ id: 'ReportCategory' });
export type ReportCategory = z.infer<typeof reportCategorySchema>;
export const decisionRuleSchema = z.enum(DECISION_RULES).meta({ id: 'DecisionRule' });
