export function formatScheduleId(releaseId: string, scheduleIndex: number): string {
  return `${releaseId}-s${scheduleIndex}`;
}

export function parseScheduleId(scheduleId: string) {
  const [, releaseId, scheduleIndex] = /^(.+)-s(\d+)$/.exec(scheduleId) ?? [];
  return releaseId ? { releaseId, scheduleIndex: Number(scheduleIndex) } : null;
}
