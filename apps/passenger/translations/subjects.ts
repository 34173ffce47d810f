// Every subject's texts. Each file has `es`, and an `en` of the same type, so a
// missing translation fails the type check.
export * as booking from './booking';
export * as common from './common';
export * as home from './home';
export * as payments from './payments';
export * as profile from './profile';
export * as ride from './ride';
export * as search from './search';
export * as signIn from './sign-in';
export * as trip from './trip';
