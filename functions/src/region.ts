export const REGION = 'asia-northeast1';
