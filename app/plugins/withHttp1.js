const { withMainApplication } = require('expo/config-plugins');

const anchor = 'super.onCreate()';

const clientFactory = `
    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .protocols(listOf(okhttp3.Protocol.HTTP_1_1))
        .build()
    }`;

/**
 * React Native's OkHttp has no time-outs or pings, so it never learns that a lost signal killed a
 * connection. Aborting an HTTP/2 request leaves that connection in the pool for every retry, while
 * aborting an HTTP/1.1 request closes it.
 */
module.exports = function withHttp1(config) {
  return withMainApplication(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(anchor)) throw new Error(`MainApplication has no ${anchor}`);
    if (!contents.includes(clientFactory))
      mod.modResults.contents = contents.replace(anchor, anchor + clientFactory);
    return mod;
  });
};
