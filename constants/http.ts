/** Android's default User-Agent names only its HTTP library, which some hosts answer with 403. */
export const USER_AGENT = 'Pagewren';
