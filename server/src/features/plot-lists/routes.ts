export function plotListRoutes(): void {}
