import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getTextContent, type ScreenElement } from './screenQueries';

const MIN_TARGET_SIZE = 44;

function hasHostType(element: ScreenElement, ...hostTypes: string[]): boolean {
    return typeof element.type === 'string' && hostTypes.includes(element.type);
}

function getFlatStyle(element: ScreenElement) {
    return StyleSheet.flatten(element.props.style) ?? {};
}

/** Returns the outermost Text and TextInput elements in `root`. Nested text inherits their style. */
function listTextElements(root = screen.root): ScreenElement[] {
    return root.findAll((element) => hasHostType(element, 'Text', 'TextInput'), { deep: false });
}

function listHostChildren(parent: ScreenElement): ScreenElement[] {
    return parent.findAll((element) => element !== parent && typeof element.type === 'string', { deep: false });
}

/** Returns a lower bound of the height of `element`, from its style and the styles of its descendants. */
function getMinimumHeight(element: ScreenElement): number {
    const style = getFlatStyle(element);
    if (typeof style.height === 'number') return style.height;
    const padding = style.paddingVertical ?? style.padding ?? 0;
    const paddingHeight = (style.paddingTop ?? padding) + (style.paddingBottom ?? padding);
    return Math.max(style.minHeight ?? 0, paddingHeight + getMinimumContentHeight(element));
}

function getMinimumContentHeight(element: ScreenElement): number {
    const { flexDirection, fontSize = 0, lineHeight = fontSize } = getFlatStyle(element);
    if (hasHostType(element, 'Text', 'TextInput')) return lineHeight;
    const heights = listHostChildren(element)
        .filter((child) => getFlatStyle(child).position !== 'absolute')
        .map(getMinimumHeight);
    return flexDirection === 'row' ? Math.max(0, ...heights) : heights.reduce((sum, height) => sum + height, 0);
}

function isControl(element: ScreenElement): boolean {
    const { accessible, onClick, readOnly } = element.props;
    if (hasHostType(element, 'TextInput')) return !readOnly;
    return hasHostType(element, 'View') && onClick !== undefined && accessible !== false;
}

/** Returns the pressable views and editable fields that a screen reader reaches. */
function listControls(): ScreenElement[] {
    return screen.root.findAll((element) => isControl(element) && !isHiddenFromAccessibility(element));
}

/** Jest computes no layout, so the width of a control that contains text is checked only when it is fixed. */
function listControlViolations(control: ScreenElement): string[] {
    const { accessibilityLabel, 'aria-label': label = accessibilityLabel, role } = control.props;
    const { minWidth = 0, width = listTextElements(control).length > 0 ? Infinity : minWidth } = getFlatStyle(control);
    const height = getMinimumHeight(control);
    const violations = [
        !label && 'has no label',
        !role && !hasHostType(control, 'TextInput') && 'has no role',
        height < MIN_TARGET_SIZE && `has height ${height}`,
        width < MIN_TARGET_SIZE && `has width ${width}`,
    ];
    return violations.filter(Boolean).map((violation) => `'${label ?? getTextContent(control)}' ${violation}`);
}

function getHeightLimit(element: ScreenElement | null): number {
    if (!element) return Infinity;
    const height = typeof element.type === 'string' ? getFlatStyle(element).height : undefined;
    return Math.min(typeof height === 'number' ? height : Infinity, getHeightLimit(element.parent));
}

/** Returns the texts that ignore `fontScale`, or whose scaled line exceeds a fixed height around them. */
function listTextScaleViolations(fontScale: number): string[] {
    return listTextElements()
        .filter((text) => !isHiddenFromAccessibility(text))
        .filter((text) => {
            const { allowFontScaling = true, maxFontSizeMultiplier = fontScale } = text.props;
            const { fontSize, lineHeight = fontSize } = getFlatStyle(text);
            return !allowFontScaling || lineHeight * Math.min(fontScale, maxFontSizeMultiplier) > getHeightLimit(text);
        })
        .map((text) => `'${getTextContent(text)}' does not fit at fontScale ${fontScale}`);
}

/** Each Manrope weight is a family. With a `fontWeight` as well, Android uses the system font. */
function listFontViolations(text: ScreenElement): string[] {
    const { fontFamily, fontWeight } = getFlatStyle(text);
    if (fontFamily === 'ionicons' || (/^Manrope_/.test(fontFamily) && fontWeight === undefined)) return [];
    return [`'${getTextContent(text)}' has fontFamily ${fontFamily} and fontWeight ${fontWeight}`];
}

/** Returns one message for each faulty role, label, target size, font or text scale on the screen in front. */
export function listScreenViolations(fontScale: number): string[] {
    const controls = listControls();
    if (controls.length === 0) return ['The screen has no control'];
    return [
        ...controls.flatMap(listControlViolations),
        ...listTextElements().flatMap(listFontViolations),
        ...listTextScaleViolations(fontScale),
    ];
}
