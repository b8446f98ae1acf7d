// Hears React's commits as its DevTools do. React looks for the hook when it loads, so this is a setup file.
const PERFORMED_WORK = 1;

let heard = null;

const nameOf = ({ type }) => type?.displayName ?? type?.name;

function collect(first, within) {
  for (let fiber = first; fiber; fiber = fiber.sibling) {
    const name = nameOf(fiber);
    const path = name ? [...within, name] : within;
    if (name && fiber.flags & PERFORMED_WORK) heard.push({ name, within: path, props: fiber.memoizedProps });
    if (fiber.child !== fiber.alternate?.child) collect(fiber.child, path);
  }
}

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (renderer, root) => heard && collect(root.current, []),
};

/** Each render of a component during `action`: its `name`, its `props`, and the names that it is `within`. */
export async function rendersDuring(action) {
  const renders = [];
  heard = renders;
  await action();
  heard = null;
  return renders;
}
