package: api
output: api.gen.go
generate:
  models: true
  chi-server: true
  strict-server: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
  # These operations stream their bodies, so httpapi mounts them as plain handlers.
  exclude-tags: [blobs, notifications]
