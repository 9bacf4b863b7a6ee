import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { openTab, pressButton } from '../support/userActions';

it('renders no string directly inside a View, for which React Native logs an error', async () => {
    await renderApp();
    await openTab('Settings');

    await pressButton(/^Tonight/);

    const viewChildren = screen.root.findAll(({ type }) => type === 'View').flatMap(({ children }) => children);
    expect(viewChildren.filter((child) => typeof child === 'string')).toEqual([]);
});
