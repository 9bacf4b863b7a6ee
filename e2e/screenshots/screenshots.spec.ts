import { defineStateTests } from '../states/defineStateTests';
import { test } from '../support/previewTest';

const VIEWPORTS = {
    phone: { width: 390, height: 844 },
    compact: { width: 320, height: 568 },
    tablet: { width: 820, height: 1180 },
};

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    test.describe(viewportName, () => {
        test.use({ viewport, deviceScaleFactor: 2 });

        defineStateTests((page, stateName) =>
            page.screenshot({ path: `screenshots/${viewportName}/${stateName}.png` }),
        );
    });
}
