appId: app.regnal.companion
productName: Regnal
artifactName: Regnal-${version}.${ext}
directories:
  output: dist/release
  buildResources: resources
# `main` in package.json is the renderer's entry point, which Expo reads.
extraMetadata:
  name: regnal-companion
  productName: Regnal
  main: dist/main.js
files:
  - dist/main.js
  - dist/preload.js
  - dist/renderer/**
extraResources:
  - from: resources/music-library.js
    to: music-library.js
npmRebuild: false
# Another process must not be able to run its own code with this app's Automation permission.
electronFuses:
  runAsNode: false
  enableNodeOptionsEnvironmentVariable: false
  enableNodeCliInspectArguments: false
  enableEmbeddedAsarIntegrityValidation: true
  onlyLoadAppFromAsar: true
mac:
  category: public.app-category.music
  icon: ../mobile/assets/icon.png
  target:
    - target: dmg
      arch: universal
  hardenedRuntime: true
  entitlements: resources/entitlements.plist
  entitlementsInherit: resources/entitlements.plist
  extendInfo:
    NSAppleEventsUsageDescription: Regnal finds the songs that you banished in Music, and deletes them after you confirm.
