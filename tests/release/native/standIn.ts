/** A native object that has these members, and takes any other call as `otherwise`. */
export function standIn(members = {}, otherwise = () => {}) {
  return new Proxy(members, {
    get: (own, name) =>
      name in own || typeof name === 'symbol' || name === 'then' ? own[name] : otherwise,
  });
}

export const withConstants = (constants, members) =>
  standIn({ getConstants: () => constants, ...constants, ...members });
