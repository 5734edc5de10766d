/** Where the site is hosted, such as `/planner`. Empty at a domain's root and on phones. Set when building. */
export const BASE_PATH: string = process.env.EXPO_BASE_URL ?? '';
