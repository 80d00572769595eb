export const watchOver = {};
