package: api
output: types.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # The schemas of socket events belong to no operation.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
