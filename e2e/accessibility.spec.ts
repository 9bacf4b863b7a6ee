import { AxeBuilder } from '@axe-core/playwright';

import { defineStateTests } from './states/defineStateTests';
import { waitForAnimations } from './support/animations';
import { expect, test } from './support/previewTest';

test.describe('axe reports no serious or critical violation', () => {
    defineStateTests(async (page) => {
        // Contrast is measured in the final frame, not during a fade.
        await waitForAnimations(page);
        const { violations } = await new AxeBuilder({ page }).analyze();

        const severeViolations = violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .map(({ id, nodes }) => ({
                id,
                elements: nodes.map(({ html, failureSummary }) => `${html} ${failureSummary}`),
            }));
        expect(severeViolations).toEqual([]);
    });
});
