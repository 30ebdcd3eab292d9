import { createRequire } from 'node:module';
import escapeHtml from 'escape-html';
import sharp from 'sharp';

const { resolve: resolveModule } = createRequire(import.meta.url);

const CARD = { width: 1200, height: 1200, margin: 32, gap: 16 };
const FRAME = { width: (CARD.width - 2 * CARD.margin - CARD.gap) / 2, height: 940, radius: 32 };
const LOGO_SIZE = 120;
const TEXT_LEFT = CARD.margin + 24;
const TEXT_MAX_WIDTH = CARD.width - LOGO_SIZE - 3 * TEXT_LEFT;
const FOOTER_TOP = CARD.margin + FRAME.height;
const COLORS = { paper: '#F3EFE8', title: '#121216', date: '#55525E' };

const TITLE_FONT = {
  font: 'DM Serif Display Italic 76',
  fontfile: resolveModule(
    '@expo-google-fonts/dm-serif-display/400Regular_Italic/DMSerifDisplay_400Regular_Italic.ttf',
  ),
};
const DATE_FONT = {
  font: 'Space Mono 38',
  fontfile: resolveModule('@expo-google-fonts/space-mono/400Regular/SpaceMono_400Regular.ttf'),
};

const FRAME_MASK = Buffer.from(
  `<svg width="${FRAME.width}" height="${FRAME.height}"><rect width="100%" height="100%" rx="${FRAME.radius}"/></svg>`,
);
const LOGO = Buffer.from(`<svg width="${LOGO_SIZE}" height="${LOGO_SIZE}" viewBox="-12 -12 88 88">
  <linearGradient id="rays" x1="0" y1="40" x2="0" y2="10" gradientUnits="userSpaceOnUse">
    <stop offset="0" stop-color="#F0B65A"/><stop offset="1" stop-color="#FF6B35"/>
  </linearGradient>
  <rect x="-12" y="-12" width="88" height="88" rx="22" fill="${COLORS.title}"/>
  <path fill="url(#rays)" d="M18.2 42.1L1.11 31.6A37 37 0 0 1 8.5 23.4L20.7 39.3A17 17 0 0 0 18.2 42.1ZM23.4 37.4L8.8 15.8A43 43 0 0 1 20.6 10.5L26.9 35.8A17 17 0 0 0 23.4 37.4ZM30.1 35.1L25 5.5A47 47 0 0 1 39 5.5L33.9 35.1A17 17 0 0 0 30.1 35.1ZM37.1 35.8L43.4 10.5A43 43 0 0 1 55.2 15.8L40.6 37.4A17 17 0 0 0 37.1 35.8ZM43.3 39.3L55.5 23.4A37 37 0 0 1 62.9 31.6L45.8 42.1A17 17 0 0 0 43.3 39.3Z"/>
  <path fill="${COLORS.paper}" d="M20 51a12 12 0 0 1 24 0Z"/>
  <rect fill="${COLORS.paper}" x="13" y="54" width="38" height="5" rx="2.5"/>
</svg>`);

interface PhotoCardInput {
  starFrame: Buffer;
  fanFrame: Buffer;
  title: string;
  date: string;
}

const renderFrame = (frame: Buffer) =>
  sharp(frame)
    .resize(FRAME.width, FRAME.height, { fit: 'cover' })
    .composite([{ input: FRAME_MASK, blend: 'dest-in' }])
    .png({ compressionLevel: 1 })
    .toBuffer();

/** Long text is scaled down to one line. */
function renderText(text: string, font: typeof TITLE_FONT, color: string): Promise<Buffer> {
  const markup = `<span foreground="${color}">${escapeHtml(text)}</span>`;
  return sharp({ text: { ...font, text: markup, rgba: true } })
    .resize({ width: TEXT_MAX_WIDTH, height: 100, fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer();
}

/** Returns a JPEG. */
export async function renderPhotoCard(input: PhotoCardInput): Promise<Buffer> {
  const { width, height, margin, gap } = CARD;
  const [starFrame, fanFrame, title, date] = await Promise.all([
    renderFrame(input.starFrame),
    renderFrame(input.fanFrame),
    renderText(input.title, TITLE_FONT, COLORS.title),
    renderText(input.date, DATE_FONT, COLORS.date),
  ]);
  return sharp({ create: { width, height, channels: 3, background: COLORS.paper } })
    .composite([
      { input: starFrame, left: margin, top: margin },
      { input: fanFrame, left: margin + FRAME.width + gap, top: margin },
      { input: title, left: TEXT_LEFT, top: FOOTER_TOP + 46 },
      { input: date, left: TEXT_LEFT, top: FOOTER_TOP + 150 },
      { input: LOGO, left: width - TEXT_LEFT - LOGO_SIZE, top: FOOTER_TOP + 54 },
    ])
    .jpeg({ quality: 92 })
    .toBuffer();
}
