export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8081';
export const SERVER_PORT = process.env.PORT ?? '3000';
