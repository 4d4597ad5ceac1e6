const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { getTransformOptions } = require('../scripts/getTransformOptions');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.transformer.getTransformOptions = getTransformOptions;

module.exports = config;
