version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - nilerr
    - noctx
    - revive
    - testifylint
    - unconvert
    - usestdlibvars
  exclusions:
    presets: [comments, std-error-handling]
formatters:
  enable: [gofmt]
