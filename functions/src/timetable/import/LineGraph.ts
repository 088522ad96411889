import { listAdjacentPairs } from '@ekimae/contract/collections';

import type { StationDetails as Node } from './stations';
import { getDistanceMetres } from '../../gtfs/distance';

/** A station counts as lying between two others if going through it is at most this much longer. */
const MAX_DETOUR_RATIO = 1.1;

/** The track of one line: an edge leads from each station to the next in `down` travel. */
export class LineGraph {
  readonly hasLoop: boolean;
  /** Keys and values are in order of first appearance, so the longest pattern leads. */
  private readonly successors = new Map<Node, Set<Node>>();
  private readonly predecessors = new Map<Node, Set<Node>>();

  /** `sequences` are stop patterns in the order of `down` travel. */
  constructor(sequences: readonly Node[][]) {
    for (const station of new Set(sequences.flat())) {
      this.successors.set(station, new Set());
      this.predecessors.set(station, new Set());
    }
    for (const [from, to] of sequences.flatMap(listAdjacentPairs)) this.addEdge(from, to);
    do this.removeShortcuts();
    while (this.joinSkipStopPairs());
    const stations = this.listStations();
    this.hasLoop = this.listSegments().some(
      ([from, to]) => stations.indexOf(to) < stations.indexOf(from),
    );
  }

  listSegments(): [Node, Node][] {
    return this.listStations().flatMap((from) =>
      [...this.successors.get(from)!].map((to): [Node, Node] => [from, to]),
    );
  }

  /** A topological order that finishes one branch before it starts another, and opens up loops. */
  listStations(): Node[] {
    const remaining = new Set(this.successors.keys());
    const isReady = (station: Node) =>
      remaining.has(station) && ![...this.predecessors.get(station)!].some((p) => remaining.has(p));
    const ordered: Node[] = [];
    while (remaining.size > 0) {
      const successors = [...(this.successors.get(ordered.at(-1)!) ?? [])];
      const candidates = [...remaining];
      const next = successors.find(isReady) ?? candidates.find(isReady) ?? candidates[0]!;
      remaining.delete(next);
      ordered.push(next);
    }
    return ordered;
  }

  /** The least number of segments from `origin` to each station, travelling either way. */
  measureHops(origin: Node): Map<Node, number> {
    const hopCounts = new Map([[origin, 0]]);
    for (const [station, hopCount] of hopCounts) {
      for (const next of [...this.successors.get(station)!, ...this.predecessors.get(station)!]) {
        if (!hopCounts.has(next)) hopCounts.set(next, hopCount + 1);
      }
    }
    return hopCounts;
  }

  private addEdge(from: Node, to: Node): void {
    if (from === to || this.successors.get(to)!.has(from)) return;
    this.successors.get(from)!.add(to);
    this.predecessors.get(to)!.add(from);
  }

  private removeEdge(from: Node, to: Node): void {
    this.successors.get(from)!.delete(to);
    this.predecessors.get(to)!.delete(from);
  }

  /** Removes the edges of trains that skip stations. On a loop, the longest must go first. */
  private removeShortcuts(): void {
    const edges = this.listSegments().sort(
      (left, right) => getDistanceMetres(...right) - getDistanceMetres(...left),
    );
    for (const [from, to] of edges) {
      const otherSuccessors = [...this.successors.get(from)!].filter((station) => station !== to);
      if (this.listReachable(otherSuccessors, from).has(to)) this.removeEdge(from, to);
    }
  }

  /** Returns whether it joined any. Each join replaces an edge with a shorter one, so it terminates. */
  private joinSkipStopPairs(): boolean {
    let hasJoined = false;
    const forks = [...this.successors.keys()];
    for (const fork of forks) {
      const [near, far] = [...this.successors.get(fork)!].sort(
        (left, right) => getDistanceMetres(fork, left) - getDistanceMetres(fork, right),
      );
      if (!near || !far || !this.isSkipStopPair(fork, near, far)) continue;
      this.removeEdge(fork, far);
      this.addEdge(near, far);
      forks.push(fork, near);
      hasJoined = true;
    }
    return hasJoined;
  }

  /**
   * Two stations at which no train stops in common look like parallel branches that rejoin. They
   * are on one track if `near` lies on the way from `fork` to `far`.
   */
  private isSkipStopPair(fork: Node, near: Node, far: Node): boolean {
    const directMetres = getDistanceMetres(fork, far);
    const remainingMetres = getDistanceMetres(near, far);
    const detourMetres = getDistanceMetres(fork, near) + remainingMetres;
    if (remainingMetres >= directMetres || detourMetres > MAX_DETOUR_RATIO * directMetres) {
      return false;
    }
    const afterFar = this.listReachable([far], fork);
    const afterNear = this.listReachable([near], fork);
    return !afterFar.has(near) && [...afterNear].some((station) => afterFar.has(station));
  }

  private listReachable(origins: Node[], excluded: Node): Set<Node> {
    const reached = new Set(origins);
    for (const station of reached) {
      for (const next of this.successors.get(station)!) if (next !== excluded) reached.add(next);
    }
    return reached;
  }
}
