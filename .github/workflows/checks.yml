name: Checks

on:
  pull_request:
  push:
    branches: [main]

permissions:
  contents: read

concurrency:
  group: checks-${{ github.ref }}
  cancel-in-progress: true

jobs:
  linux:
    name: Lint, types and tests
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    container:
      image: node:20-bookworm
      # .ci/swift mounts the repository inside the Swift toolchain's root.
      options: --privileged --shm-size 2g
    steps:
      - uses: actions/checkout@v5
      - name: Let Git read a checkout that the runner's user owns
        run: git config --global --add safe.directory "$GITHUB_WORKSPACE"
      - run: .ci/run

  ios:
    name: Compile the app and its extensions
    runs-on: macos-26
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - run: npm ci
      - run: npx expo prebuild --platform ios --no-install
      - run: pod install
        working-directory: ios
      # The app depends on every extension. Release for a device also compiles the code that a
      # debug or simulator build leaves out.
      - name: Build without signing
        run: >-
          xcodebuild build -quiet -workspace ios/Lumova.xcworkspace -scheme Lumova -configuration
          Release -destination generic/platform=iOS CODE_SIGN_IDENTITY= CODE_SIGNING_REQUIRED=NO
          CODE_SIGNING_ALLOWED=NO
