import { StatusMessage } from '../ui/StatusMessage';

export function NoResultsMessage() {
    return (
        <StatusMessage
            icon="search-outline"
            color="accentText"
            title="No results"
            description="Try another word from the title, link, file name or text."
        />
    );
}
