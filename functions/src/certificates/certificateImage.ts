import { CERTIFICATE_IMAGE_SIZE, formatTimeBand } from '@ekimae/contract/certificates';
import { formatClockTime, getCivilDate } from '@ekimae/contract/serviceTime';
import { renderAsync } from '@resvg/resvg-js';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import escapeHtml from 'escape-html';

import type { StoredCertificate } from './contentSection';
import type { ActiveRelease } from '../timetable/ActiveRelease';

const { width: WIDTH, height: HEIGHT } = CERTIFICATE_IMAGE_SIZE;
const MARGIN = 80;
const INK = '#1C1C1E';
const MUTED_INK = '#55555A';
const FONT_OPTIONS = {
  loadSystemFonts: false,
  defaultFontFamily: 'BIZ UDPGothic',
  fontFiles: [
    require.resolve('@expo-google-fonts/biz-udpgothic/400Regular/BIZUDPGothic_400Regular.ttf'),
    require.resolve('@expo-google-fonts/biz-udpgothic/700Bold/BIZUDPGothic_700Bold.ttf'),
  ],
};

interface TextStyle {
  y: number;
  size: number;
  isBold?: boolean;
  colour?: string;
}

/** A centred line. It shrinks to fit, by an upper estimate of the font's glyph widths. */
function drawText(text: string, { y, size, isBold, colour = INK }: TextStyle): string {
  const printable = text.replace(/\p{Cc}/gu, ' ');
  const widthInEms = [...printable].reduce(
    (sum, character) => sum + (character < '\u2000' ? 0.7 : 1),
    0,
  );
  const fontSize = Math.min(size, (WIDTH - 2 * MARGIN) / widthInEms);
  return `<text x="${WIDTH / 2}" y="${y}" text-anchor="middle" font-size="${fontSize}" font-weight="${isBold ? 700 : 400}" fill="${colour}">${escapeHtml(printable)}</text>`;
}

const formatLongDate = (date: string) => format(parseISO(date), 'd MMMM yyyy');

export function drawCertificate(certificate: StoredCertificate, release: ActiveRelease): string {
  const { lineId, date, timeBand, delayMin } = certificate;
  const issuedAtMs = Date.parse(certificate.issuedAt);
  const issueDate = formatLongDate(getCivilDate(issuedAtMs, release.utcOffsets));
  const issueTime = formatClockTime(issuedAtMs, release.utcOffsets);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="${WIDTH}" height="${HEIGHT}" fill="#FFFEFA"/>
    <rect x="24" y="24" width="${WIDTH - 48}" height="${HEIGHT - 48}" fill="none" stroke="${MUTED_INK}" stroke-width="3"/>
    <g letter-spacing="4">${drawText('DELAY CERTIFICATE', { y: 124, size: 54, isBold: true })}</g>
    ${drawText(release.getLine(lineId)?.name ?? lineId, { y: 210, size: 48, isBold: true })}
    ${drawText(`${formatLongDate(date)}, ${formatTimeBand(timeBand)}`, { y: 274, size: 42, colour: MUTED_INK })}
    <text x="${WIDTH / 2}" y="456" text-anchor="middle" font-size="160" font-weight="700" fill="${INK}">${delayMin}<tspan dx="16" font-size="50" font-weight="400">${delayMin === 1 ? 'minute' : 'minutes'}</tspan></text>
    ${drawText('The longest delay on this line in this time band.', { y: 526, size: 34, colour: MUTED_INK })}
    <path d="M${MARGIN} 572H${WIDTH - MARGIN}" stroke="#C8C8CC" stroke-width="2"/>
    ${drawText(release.network.name, { y: 638, size: 42, isBold: true })}
    ${drawText(`Issued ${issueDate}, ${issueTime}`, { y: 694, size: 34, colour: MUTED_INK })}
  </svg>`;
}

export async function renderPng(svg: string): Promise<Buffer> {
  return (await renderAsync(svg, { font: FONT_OPTIONS })).asPng();
}
