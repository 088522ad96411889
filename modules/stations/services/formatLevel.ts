import type { LayoutImage } from '@ekimae/contract/stationDetail';

/** Such as `2F Concourse`. */
export function formatLevel({ level, name }: LayoutImage): string {
  return name === null ? level : `${level} ${name}`;
}
