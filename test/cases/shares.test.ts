import { createTestContext } from '../support/createTestContext';
import shareCases from './shares.json';

it.each(shareCases)('stores the expected items for: $name', async ({ payload, expected }) => {
    const { fileStorage, savePayload } = await createTestContext();
    const files = payload.files?.map(({ base64, ...file }) =>
        fileStorage.addSourceFile({ ...file, bytes: Buffer.from(base64, 'base64') }),
    );

    expect(await savePayload({ ...payload, files })).toMatchObject(expected);
});
