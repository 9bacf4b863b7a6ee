import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { FloatingBar } from './FloatingBar';
import { FloatingPill } from './FloatingPill';

interface PillHeaderProps {
    title: string;
    /** Shown inside the title pill, after `title`. */
    badge?: ReactNode;
    /** Shown in a second pill at the end of the bar. */
    action?: ReactNode;
}

export function PillHeader({ title, badge, action }: PillHeaderProps) {
    return (
        <FloatingBar position="top">
            <FloatingPill>
                <AppText variant="heading" role="heading" className="px-3.5">
                    {title}
                </AppText>
                {badge}
            </FloatingPill>
            {action && <FloatingPill>{action}</FloatingPill>}
        </FloatingBar>
    );
}
