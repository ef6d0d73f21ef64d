// Stands in for Fabric. It keeps the committed tree, and lays nothing out: each view is told
// that it fills the window, which is enough for lists and navigators to draw.
import { standIn } from './standIn';

export const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const withDescendants = (node) => [node, ...node.children.flatMap(withDescendants)];

/** The navigators hide the pages underneath from screen readers. */
const isHidden = ({ props }) =>
  props.accessibilityElementsHidden || props.importantForAccessibility === 'no-hide-descendants';

const reachable = (node) => (isHidden(node) ? [] : [node, ...node.children.flatMap(reachable)]);

const clone = (node, props, children = node.children) => ({
  ...node,
  props: { ...node.props, ...props },
  children: [...children],
});

export class Screen {
  roots = [];
  onCommit = () => {};
  #laidOut = new Set();

  constructor(clock) {
    this.clock = clock;
  }

  get nodes() {
    return this.roots.flatMap(withDescendants);
  }

  /** The first, on the page that is on top. */
  find(testID) {
    return this.roots.flatMap(reachable).find(({ props }) => props.testID === testID);
  }

  text(...nodes) {
    const within = nodes.length > 0 ? nodes.flatMap(withDescendants) : this.nodes;
    return within.flatMap(({ name, props }) => (name === 'RCTRawText' ? props.text : [])).join(' ');
  }

  /** Whether a component of this name has drawn anything. Release bundles keep their names. */
  isDrawnBy(component) {
    const isWithin = (fiber) => fiber && (fiber.type?.name === component || isWithin(fiber.return));
    return this.roots
      .flatMap(reachable)
      .some(({ name, fiber }) => name === 'RCTText' && isWithin(fiber));
  }

  send({ fiber, tag }, type, event) {
    this.dispatch(fiber, type, { target: tag, ...event });
  }

  #layOut() {
    for (const node of this.nodes) {
      if (this.#laidOut.has(node.tag)) continue;
      this.#laidOut.add(node.tag);
      if (node.props.onLayout) this.send(node, 'topLayout', { layout: WINDOW });
      if (node.name === 'RNCSafeAreaProvider')
        this.send(node, 'topInsetsChange', { insets: INSETS, frame: WINDOW });
    }
  }

  uiManager() {
    return standIn({
      createNode: (tag, name, _root, props, fiber) => ({
        tag,
        name,
        props: { ...props },
        fiber,
        children: [],
        // How Reanimated knows a native object, which it must not try to copy.
        REANIMATED_MAGIC_KEY: true,
      }),
      cloneNodeWithNewProps: (node, props) => clone(node, props),
      cloneNodeWithNewChildren: (node, children = []) => clone(node, {}, children),
      cloneNodeWithNewChildrenAndProps: (node, ...rest) =>
        clone(node, rest.pop(), rest.pop() ?? []),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot: (_root, roots) => {
        this.roots = roots;
        this.onCommit();
        this.clock.setTimeout(() => this.#layOut());
      },
      registerEventHandler: (dispatch) => (this.dispatch = dispatch),
      ...MEASURES,
    });
  }
}

const { x, y, width, height } = WINDOW;

export const MEASURES = {
  measure: (_node, report) => report(x, y, width, height, x, y),
  measureInWindow: (_node, report) => report(x, y, width, height),
  measureLayout: (_node, _parent, _fail, report) => report(x, y, width, height),
  getBoundingClientRect: () => [x, y, width, height],
};
