/** A fake of Fabric's native side. It keeps the view tree and gives every view one fixed size. */

export const WINDOW_SIZE = {width: 360, height: 800};

const ROW_HEIGHT = 76;
const DEFAULT_EVENT_PRIORITY = 0;
const DISCRETE_EVENT_PRIORITY = 1;

/** `node` and its descendants, in drawing order. */
export function listNodes(node, shouldVisit = _node => true) {
  if (!shouldVisit(node)) return [];
  return [
    node,
    ...node.children.flatMap(child => listNodes(child, shouldVisit)),
  ];
}

/** List rows are positioned absolutely. They are short, so that a list draws several. */
function getFrame({props}) {
  const height =
    props.position === 'absolute' ? ROW_HEIGHT : WINDOW_SIZE.height;
  return {x: 0, y: 0, width: WINDOW_SIZE.width, height};
}

const measurement = {
  measure: (node, report) => report(...Object.values(getFrame(node)), 0, 0),
  measureInWindow: (node, report) => report(...Object.values(getFrame(node))),
  measureLayout: (node, _ancestor, _onFail, report) =>
    report(...Object.values(getFrame(node))),
  getBoundingClientRect: node => Object.values(getFrame(node)),
};

export function createViewTree() {
  const root = {type: 'Root', props: {}, children: []};
  const laidOutTags = new Set();
  let handleEvent;
  let eventPriority = DEFAULT_EVENT_PRIORITY;

  function sendEvent(node, type, payload, {isDiscrete = false} = {}) {
    if (isDiscrete) eventPriority = DISCRETE_EVENT_PRIORITY;
    handleEvent(node.instanceHandle, type, {target: node.tag, ...payload});
    eventPriority = DEFAULT_EVENT_PRIORITY;
  }

  function layOutNewViews() {
    for (const node of listNodes(root)) {
      if (laidOutTags.has(node.tag)) continue;
      laidOutTags.add(node.tag);
      if (node.props.onLayout)
        sendEvent(node, 'topLayout', {layout: getFrame(node)});
      if (node.type === 'RNCSafeAreaProvider') {
        const insets = {top: 24, right: 0, bottom: 0, left: 0};
        sendEvent(node, 'topInsetsChange', {insets, frame: getFrame(node)});
      }
    }
  }

  const uiManager = {
    ...measurement,
    unstable_DefaultEventPriority: DEFAULT_EVENT_PRIORITY,
    unstable_DiscreteEventPriority: DISCRETE_EVENT_PRIORITY,
    unstable_getCurrentEventPriority: () => eventPriority,
    registerEventHandler: handler => (handleEvent = handler),
    createNode: (tag, type, _rootTag, props, instanceHandle) => ({
      tag,
      type,
      props: {...props},
      instanceHandle,
      children: [],
    }),
    cloneNodeWithNewChildren: (node, children = []) => ({...node, children}),
    cloneNodeWithNewProps: (node, props) => ({
      ...node,
      props: {...node.props, ...props},
    }),
    cloneNodeWithNewChildrenAndProps: (node, props) => ({
      ...node,
      props: {...node.props, ...props},
      children: [],
    }),
    createChildSet: () => [],
    appendChild: (parent, child) => parent.children.push(child),
    appendChildToSet: (childSet, child) => childSet.push(child),
    completeRoot(_rootTag, childSet) {
      root.children = childSet;
      setImmediate(layOutNewViews);
    },
    dispatchCommand() {},
    setNativeProps() {},
    setIsJSResponder() {},
    sendAccessibilityEvent() {},
    configureNextLayoutAnimation() {},
  };

  const domModule = {
    ...measurement,
    linkRootNode: () => root,
    setNativeProps() {},
  };
  return {root, uiManager, domModule, sendEvent};
}
