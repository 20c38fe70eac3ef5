/** Reads the view tree as a user sees it. */
import {listNodes} from './view-tree';

/** Of a stack's screens, only the last is visible. */
function listCoveredScreens(root) {
  return listNodes(root)
    .filter(({type}) => type === 'RNSScreenStack')
    .flatMap(({children}) => children.slice(0, -1));
}

/** The visible views. A sheet or the lock comes after the screen that it covers. */
export function listVisibleNodes(root) {
  const coveredScreens = listCoveredScreens(root);
  return listNodes(
    root,
    node =>
      !coveredScreens.includes(node) &&
      node.props.display !== 'none' &&
      node.props.importantForAccessibility !== 'no-hide-descendants',
  );
}

function listTexts(nodes) {
  return nodes
    .filter(({type}) => type === 'RCTText')
    .map(node =>
      listNodes(node)
        .map(({props}) => props.text ?? '')
        .join(''),
    );
}

/** The name that a screen reader announces for `node`. */
export function getAccessibleName(node) {
  return node.props.accessibilityLabel ?? listTexts(listNodes(node)).join(' ');
}

/** Every visible text, label, placeholder and field value, one to a line. */
export function readScreen(root) {
  const nodes = listVisibleNodes(root);
  const attributes = nodes
    .filter(({type}) => type !== 'RCTRawText')
    .flatMap(({props}) => [
      props.accessibilityLabel,
      props.placeholder,
      props.text,
    ]);
  return [...listTexts(nodes), ...attributes.filter(Boolean)].join('\n');
}

/** The `navigation` and `route` of each screen on the stack, found among the React components above its views. */
export function listScreenProps(root) {
  return listNodes(root)
    .filter(({type}) => type === 'RNSScreen')
    .map(screen => {
      let fiber = listNodes(screen).find(
        ({type}) => type === 'RCTText',
      ).instanceHandle;
      while (!fiber.memoizedProps?.navigation) fiber = fiber.return;
      return fiber.memoizedProps;
    });
}
