const query = new URLSearchParams(location.search);

/** `?phone` fills the window with the app at any width. */
export const isDesk = !query.has('phone') && innerWidth >= 900;

/** `?api=ADDRESS` points one page at another backend, and an empty one at none. */
export const apiUrl = (query.get('api') ?? process.env.EXPO_PUBLIC_API_URL) || undefined;

export const phoneUrl = `/?${new URLSearchParams({ phone: '', api: apiUrl ?? '' })}`;
