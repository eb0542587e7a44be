import { PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib';

const MARGIN = 40;
const HEADER_HEIGHT = 110;
const RULE_HEIGHT = 84;

const CHAPTERS = {
  'Teams and players': [
    'A team fields five players, one of whom is the goalkeeper.',
    'Substitutions are unlimited and are made on the fly, at the halfway line.',
    'A player may appear in one squad only.',
    'If the kits clash, the team listed second wears the bibs.',
  ],
  Matches: [
    'A match lasts 25 minutes with a running clock.',
    'A team that is ten minutes late loses the match 3-0.',
    'Sliding tackles are not allowed, except by the goalkeeper in the area.',
    'A knockout match that ends level goes straight to penalties.',
  ],
  Standings: [
    'A win earns three points and a draw earns one.',
    'Ties are broken by goal difference, then goals scored, then head-to-head.',
    'If teams are still level, the organizers draw lots.',
  ],
  Discipline: [
    'A player who is sent off also misses the next match.',
    'Only the captain speaks to the referee.',
    'The decisions of the organizers are final.',
  ],
};

export const DEMO_RULEBOOK = { fileName: 'regolamento.pdf', pageCount: Object.keys(CHAPTERS).length };

/** Creates a fictional rulebook with one chapter a page. */
export async function createDemoRulebook(): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  const [width, height] = PageSizes.A5;
  const navy = rgb(0.09, 0.15, 0.33);
  const white = rgb(1, 1, 1);

  for (const [chapterIndex, [title, rules]] of Object.entries(CHAPTERS).entries()) {
    const page = pdf.addPage(PageSizes.A5);
    page.drawRectangle({ x: 0, y: height - HEADER_HEIGHT, width, height: HEADER_HEIGHT, color: navy });
    page.drawText('TOURNAMENT RULES', {
      x: MARGIN,
      y: height - 46,
      size: 11,
      font: regularFont,
      color: white,
    });
    page.drawText(title, { x: MARGIN, y: height - 80, size: 26, font: boldFont, color: white });

    for (const [ruleIndex, rule] of rules.entries()) {
      const style = {
        y: height - HEADER_HEIGHT - 56 - ruleIndex * RULE_HEIGHT,
        size: 15,
        lineHeight: 21,
        color: navy,
      };
      page.drawText(`${chapterIndex + 1}.${ruleIndex + 1}`, { ...style, x: MARGIN, font: boldFont });
      page.drawText(rule, { ...style, x: 2 * MARGIN, maxWidth: width - 3 * MARGIN, font: regularFont });
    }
  }
  return Buffer.from(await pdf.save());
}
