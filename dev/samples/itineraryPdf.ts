import { PageSizes, PDFDocument, rgb, StandardFonts, type PDFFont, type PDFPage } from '@cantoo/pdf-lib';
import { renderScene } from './renderScene';
import { LAKE_SCENE } from './sampleScenes';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A5;
const MARGIN = 36;
const LABEL_COLUMN_WIDTH = 64;
const ROW_HEIGHT = 68;
const TEXT_COLOR = rgb(0.06, 0.09, 0.16);
const MUTED_COLOR = rgb(0.33, 0.38, 0.46);
const ACCENT_COLOR = rgb(0.05, 0.46, 0.43);
const RULE_COLOR = rgb(0.86, 0.89, 0.92);

interface PageContent {
    heading: string;
    subheading: string;
    rows: [label: string, title: string, description: string][];
}

const PAGE_CONTENTS: PageContent[] = [
    {
        heading: 'A weekend at Lake Arven',
        subheading: 'Two nights in the boathouse cabin, for two guests',
        rows: [
            [
                'FRI',
                'Arrive by the last ferry',
                'It leaves the north pier at 17:40. The key is in the green box beside the woodshed.',
            ],
            ['SAT', 'Walk the ridge', 'Fourteen kilometres, one long climb and a hut that serves soup until three.'],
            ['SUN', 'Row to the island', 'The boat is yours until noon. Leave the oars under the porch.'],
        ],
    },
    {
        heading: 'Saturday on the ridge',
        subheading: '14 km, 780 m of ascent, about six hours with stops',
        rows: [
            ['08:30', 'Boathouse', 'Follow the shore path east and turn uphill at the second footbridge.'],
            ['09:45', 'Larch spring', 'Fill your bottles here. There is no more water before the hut.'],
            ['11:30', 'The saddle', 'Keep left of the cairns. On a clear day you can count five lakes.'],
            ['12:45', 'Falcon hut', 'Barley soup and plum cake on the terrace. Cash only.'],
            ['14:00', 'Old mule track', 'Steep and loose for the first half hour, then easy through the forest.'],
            ['15:30', 'Back at the water', 'The sauna takes forty minutes to heat, so light it first.'],
        ],
    },
    {
        heading: 'Before you leave home',
        subheading: 'Bedding, towels and firewood are waiting for you',
        rows: [
            ['WEAR', 'Boots and a warm layer', 'The ridge is about eight degrees colder than the shore.'],
            ['CARRY', 'A head torch and a paper map', 'There is no signal beyond the footbridge.'],
            [
                'EAT',
                'Groceries for two dinners',
                'The village shop closes at noon on Saturday. Bread arrives with the morning ferry.',
            ],
            ['ASK', 'We are across the yard', 'Knock any time before nine, or write to hello@lakearven.example.'],
        ],
    },
];

/** `topY` is measured from the bottom of the page, like every PDF coordinate. */
function drawPageContent(page: PDFPage, { heading, subheading, rows }: PageContent, topY: number, boldFont: PDFFont) {
    page.drawText(heading, { x: MARGIN, y: topY - 48, size: 24, font: boldFont, color: TEXT_COLOR });
    page.drawText(subheading, { x: MARGIN, y: topY - 70, size: 12, color: MUTED_COLOR });
    rows.forEach(([label, title, description], index) => {
        const x = MARGIN + LABEL_COLUMN_WIDTH;
        const y = topY - 94 - index * ROW_HEIGHT;
        page.drawLine({ start: { x: MARGIN, y }, end: { x: PAGE_WIDTH - MARGIN, y }, color: RULE_COLOR });
        page.drawText(label, { x: MARGIN, y: y - 22, size: 12, font: boldFont, color: ACCENT_COLOR });
        page.drawText(title, { x, y: y - 22, size: 13, font: boldFont, color: TEXT_COLOR });
        page.drawText(description, {
            x,
            y: y - 39,
            size: 11,
            lineHeight: 15,
            maxWidth: PAGE_WIDTH - MARGIN - x,
            color: MUTED_COLOR,
        });
    });
}

/** Returns a three-page PDF in base64. */
export async function buildItineraryPdf(): Promise<string> {
    const pdfDocument = await PDFDocument.create();
    const boldFont = await pdfDocument.embedFont(StandardFonts.HelveticaBold);
    const coverImage = await pdfDocument.embedJpg(renderScene(LAKE_SCENE));

    PAGE_CONTENTS.forEach((content, index) => {
        const page = pdfDocument.addPage(PageSizes.A5);
        const height = index === 0 ? coverImage.scaleToFit(PAGE_WIDTH, PAGE_HEIGHT).height : 12;
        const headerBounds = { x: 0, y: PAGE_HEIGHT - height, width: PAGE_WIDTH, height };
        if (index === 0) page.drawImage(coverImage, headerBounds);
        else page.drawRectangle({ ...headerBounds, color: ACCENT_COLOR });
        drawPageContent(page, content, headerBounds.y, boldFont);
        page.drawText(`Lake Arven Cabins  ·  ${index + 1}`, { x: MARGIN, y: 28, size: 9, color: MUTED_COLOR });
    });
    return pdfDocument.saveAsBase64();
}
