// What ends each pause that is running, or null while nobody is signed in.
let ends = null;

/** Lets the cache keep time for an account. Returns a stop, which cuts every pause short. */
export function startPauses() {
  ends = new Set();
  return () => {
    ends.forEach((end) => end(false));
    ends = null;
  };
}

/** Resolves to true after that long, or to false as soon as the account is signed out. */
export async function pause(milliseconds) {
  if (!ends) return false;
  return new Promise((resolve) => {
    const timer = setTimeout(() => end(true), milliseconds);
    function end(isOver) {
      clearTimeout(timer);
      ends.delete(end);
      resolve(isOver);
    }
    ends.add(end);
  });
}
