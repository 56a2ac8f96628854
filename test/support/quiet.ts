// firebase-functions writes a debug line for every call, through the console as it was when the package loaded.
console.debug = () => undefined;
