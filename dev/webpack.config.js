const path = require('node:path');
const {DefinePlugin} = require('webpack');

const ROOT = path.resolve(__dirname, '..');
const UNCOMPILED_LIBRARIES =
  /node_modules[\\/]react-native-(ui-lib|reanimated|worklets|gesture-handler)[\\/](?!node_modules)/;

module.exports = (env, {mode = 'development'}) => ({
  mode,
  context: ROOT,
  entry: './dev/index.js',
  output: {path: path.join(ROOT, 'build/web'), filename: 'simulator.js'},
  devtool: mode === 'development' && 'cheap-module-source-map',
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    // For the libraries' own browser files; the app has none.
    extensions: ['.web.js', '.js', '.json'],
  },
  module: {
    rules: [
      {
        test: /\.js$/,
        type: 'javascript/auto',
        resolve: {fullySpecified: false},
      },
      {
        test: /\.js$/,
        include: [
          UNCOMPILED_LIBRARIES,
          ...['src', 'dev', 'test'].map(folder => path.join(ROOT, folder)),
        ],
        loader: 'babel-loader',
        options: {
          configFile: false,
          cacheDirectory: true,
          envName: mode,
          presets: [
            [
              'module:@react-native/babel-preset',
              {disableImportExportTransform: true, enableBabelRuntime: false},
            ],
          ],
          plugins: ['react-native-worklets/plugin'],
        },
      },
      {test: /\.(png|ttf|wasm)$/, type: 'asset/resource'},
    ],
  },
  plugins: [new DefinePlugin({__DEV__: mode === 'development'})],
  // They look for optional packages, and ui-lib re-exports types that are gone.
  ignoreWarnings: [
    {
      module: /react-native-(ui-lib|vector-icons)/,
      message: /Can't resolve|was not found in/,
    },
  ],
  // The minifier gives a local of ui-lib's radio button the name of an import.
  optimization: {minimize: false},
  performance: false,
  stats: 'minimal',
  devServer: {
    host: '127.0.0.1',
    port: 8090,
    static: [path.join(__dirname, 'public'), path.join(ROOT, 'src/assets')],
    compress: false,
    hot: false,
    client: {logging: 'warn', overlay: {runtimeErrors: false}},
  },
});
