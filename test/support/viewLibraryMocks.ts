// Replaces the parts of the view libraries that need Metro, a UI runtime or native layout.

jest.mock('../../global.css', () => ({}));

jest.mock('react-native-gesture-handler/src/handlers/gestures/installUIRuntimeBindings', () => ({
    installUIRuntimeBindings() {},
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const viewportLayout = { x: 0, y: 0, width: 390, height: 844 };
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: () => viewportLayout,
        measureFirstChildLayout: () => viewportLayout,
        // The height of the shortest Inbox row, which gives the largest number of mounted rows.
        measureItemLayout: () => ({ ...viewportLayout, height: 82 }),
    };
});
