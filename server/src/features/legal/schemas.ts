import { z } from 'zod';

export const legalPageNameSchema = z
  .enum(['rules', 'terms', 'privacy', 'child-safety', 'contact'])
  .meta({ id: 'LegalPageName' });
export type LegalPageName = z.infer<typeof legalPageNameSchema>;

export const legalPageSchema = z
  .object({
    title: z.string(),
    introduction: z.string(),
    sections: z.array(z.object({ heading: z.string(), text: z.string() })),
    contactEmail: z.string(),
  })
  .meta({ id: 'LegalPage' });

export interface LegalTexts {
  contactPrompt: string;
  /** Each page's sections are keyed by heading. */
  pages: Record<
    LegalPageName,
    { title: string; introduction: string; sections: Record<string, string> }
  >;
}
