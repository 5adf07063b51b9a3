const LIBRARY_FILE =
  /node_modules|^node:|^internal[/\\]|(?:site|dist)-packages|[/\\]lib[/\\](?:python|ruby)|(?:^|[/\\])(?:vendor|gems|\.cargo)[/\\]|\/pkg\/mod\/|\/go\/src\/(?![^/]*\.)|^\/rustc\/|^dart:|^package:flutter\/|\.dylib$|^\/(?:System\/Library|system|apex)\/|^<|^\[|^native$/;
const LIBRARY_FUNCTION =
  /^(?:javax?|jakarta|jdk|sun|kotlinx?|scala|androidx?|dalvik|okhttp3|okio|retrofit2|feign|reactor|com\.(?:android|sun|google|mysql|mongodb|zaxxer|fasterxml)|io\.(?:netty|grpc|ktor|undertow|vertx)|org\.(?:springframework|apache|hibernate|junit|postgresql|eclipse|jboss)|System|Microsoft)\.|^(?:std|core|tokio)::/;

/** A guess, for a frame whose sender does not say, at whether it is the team's own code. */
export const looksInApp = (name, file) =>
  !(file && LIBRARY_FILE.test(file)) && !(name && LIBRARY_FUNCTION.test(name));
