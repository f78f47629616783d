// Package contracttest holds the tests that run over every operation of api/openapi.yaml:
// permissions, tenant isolation, malformed input and size limits. It also checks that the fake
// server answers as the real one does.
package contracttest
