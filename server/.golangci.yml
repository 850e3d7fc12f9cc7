version: '2'
run:
  build-tags: [s3server]
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - misspell
    - nilerr
    - revive
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        gin:
          files: ['**/internal/**', '!**/internal/httpapi/**']
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: only internal/httpapi depends on Gin
        release:
          files: ['**/cmd/**', '**/internal/**', '!$test']
          deny:
            - pkg: witmark/server/dev
              desc: the release must build without server/dev
  exclusions:
    presets:
      - comments
      - std-error-handling
formatters:
  enable:
    - goimports
  settings:
    goimports:
      local-prefixes: [witmark/server]
