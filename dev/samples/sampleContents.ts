import { extractBase64 } from '../browser/encodedFiles';
import type { EncodedFile, SampleName, ShareContent } from '../controls/devControlsTypes';
import { buildItineraryPdf } from './itineraryPdf';
import { renderScene } from './renderScene';
import { LIGHTHOUSE_SCENE, type Scene } from './sampleScenes';

const ARTICLE_TITLE = 'The mountain village that gave up its only road';

const RECIPE_TEXT = `Lemony white beans on toast

Warm three spoons of olive oil with two sliced cloves of garlic until they turn pale gold.

Tip in a jar of white beans with their liquid. Simmer for eight minutes and crush about a third of them against the pan.

Off the heat, add the zest and juice of half a lemon and a handful of parsley. Pile onto thick toast.

The version with roasted tomatoes: https://smallkitchen.example/white-beans`;

export function buildPhotoFile(scene: Scene, fileName: string): EncodedFile {
    return { fileName, mimeType: 'image/jpeg', base64: extractBase64(renderScene(scene)) };
}

async function buildItineraryFile(): Promise<EncodedFile> {
    return { fileName: 'Lake Arven weekend.pdf', mimeType: 'application/pdf', base64: await buildItineraryPdf() };
}

const OVERSIZED_FILE: EncodedFile = {
    fileName: 'Family album scans.pdf',
    mimeType: 'application/pdf',
    base64: btoa('%PDF-1.7'),
    fileSize: 150_000_000,
};

export async function buildSampleContent(name: SampleName): Promise<ShareContent> {
    switch (name) {
        case 'article':
            return { text: 'https://fieldjournal.example/village-without-a-road', title: ARTICLE_TITLE };
        case 'recipe':
            return { text: RECIPE_TEXT };
        case 'photo':
            return { files: [buildPhotoFile(LIGHTHOUSE_SCENE, 'IMG_2318.jpg')] };
        case 'itinerary':
            return { files: [await buildItineraryFile()] };
        case 'mixedFiles':
            return {
                files: [buildPhotoFile(LIGHTHOUSE_SCENE, 'IMG_2319.jpg'), await buildItineraryFile(), OVERSIZED_FILE],
            };
        case 'oversizedFile':
            return { files: [OVERSIZED_FILE] };
        case 'audioClip':
            return { files: [{ fileName: 'Voice memo.mp3', mimeType: 'audio/mpeg', base64: btoa('ID3') }] };
    }
}
