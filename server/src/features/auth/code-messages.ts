import type { LANGUAGES } from '../../db/schema/users.js';

type CodeMessageBuilder = (code: string) => { subject: string; text: string };

export const codeMessageBuilders: Record<(typeof LANGUAGES)[number], CodeMessageBuilder> = {
  en: (code) => ({
    subject: 'Your Footlight code',
    text: `${code} is your Footlight code. It works for ten minutes. If you didn’t ask for it, you can ignore this message.`,
  }),
  es: (code) => ({
    subject: 'Tu código de Footlight',
    text: `${code} es tu código de Footlight. Es válido durante diez minutos. Si no lo pediste, puedes ignorar este mensaje.`,
  }),
};
