// A second JavaScript runtime, as react-native-worklets makes one: it has only the code that Babel took from each
// worklet, and copies of the values that it captured.
import { createContext, runInContext } from 'node:vm';

export const createWorkletRuntime = () => createContext();

function carry(value, runtime) {
  if (typeof value === 'function') {
    if (!value.__initData) throw new Error(`${value.name} is not a worklet.`);
    const packed = { __closure: carry(value.__closure, runtime) };
    return (packed._recur = runInContext(`(${value.__initData.code}\n)`, runtime).bind(packed));
  }
  if (ArrayBuffer.isView(value)) return value.slice();
  if (Array.isArray(value)) return Array.from(value, (item) => carry(item, runtime));
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, carry(item, runtime)]));
}

export const runOnRuntimeAsync = async (runtime, worklet, ...args) =>
  carry(carry(worklet, runtime)(...carry(args, runtime)), runtime);
