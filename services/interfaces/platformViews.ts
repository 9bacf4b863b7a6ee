export type PdfErrorCode = 'passwordRequired' | 'unreadable';

export interface PdfViewHandle {
    /** `pageNumber` starts at 1. */
    showPage(pageNumber: number): void;
}

/** A horizontally paged PDF that fills its parent. Remount it to try another `password`. */
export interface PdfViewProps {
    ref?: { current: PdfViewHandle | null };
    uri: string;
    password?: string;
    onLoad: (pageCount: number) => void;
    /** Reports 'passwordRequired' for both a missing and a wrong `password`. */
    onError: (code: PdfErrorCode) => void;
    onPageChange?: (pageNumber: number) => void;
    onLinkPress?: (url: string) => void;
}

/** A controlled input for the body of a sheet. Times are epoch milliseconds. The caller validates `value`. */
export interface DateTimeInputProps {
    mode: 'datetime' | 'time';
    value: number;
    /** Calendar days before the day of `minimumTime` or after the day of `maximumTime` are disabled. */
    minimumTime?: number;
    maximumTime?: number;
    uses24HourClock: boolean;
    /** `value` has zero seconds. */
    onChange: (value: number) => void;
}
