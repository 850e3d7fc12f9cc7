export const sideMenu = {} as const;
