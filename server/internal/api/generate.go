// Package api holds the models and the handler interface that are generated from api/openapi.yaml.
package api

//go:generate go tool -modfile=../../tools/oapi-codegen/go.mod oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml
