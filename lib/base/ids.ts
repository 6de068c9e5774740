const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const LANE_MULTIPLIERS = [0x9e3779b1, 0x85ebca77, 0xc2b2ae3d, 0x27d4eb2f];

export const isId = (value: unknown): value is string => typeof value === 'string' && UUID.test(value);

/**
 * A version 8 UUID that every device works out alike from the same parts. It is no secret and no proof of anything.
 * Stored ids depend on it, so it can never change.
 */
export function derivedId(...parts: string[]): string {
  const text = `${parts.join('\n')}\n\n`;
  const hex = LANE_MULTIPLIERS.map((multiplier) => {
    let lane = multiplier;
    for (let index = 0; index < text.length; index++) {
      lane = Math.imul(lane ^ text.charCodeAt(index), multiplier);
      lane ^= lane >>> 15;
    }
    return (lane >>> 0).toString(16).padStart(8, '0');
  }).join('');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20)}`;
}
