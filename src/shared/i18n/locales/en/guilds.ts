export const guilds = {} as const;
