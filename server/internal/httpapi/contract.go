package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
)

const (
	maxAnonymousBodyBytes = 16 << 10
	// maxBodyBytes fits one encrypted record of 8 MiB with 1,000 attachment ids.
	maxBodyBytes = 9 << 20
)

// Contract checks requests against the OpenAPI document. Its middleware must run after routing.
type Contract struct {
	routes map[routeKey]*routers.Route
}

type routeKey struct{ method, pattern string }

// LoadContract parses the OpenAPI document that is embedded in package api.
func LoadContract() (*Contract, error) {
	document, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load the OpenAPI document: %w", err)
	}
	routes := map[routeKey]*routers.Route{}
	for pattern, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[routeKey{method, pattern}] = &routers.Route{
				Spec: document, Path: pattern, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return &Contract{routes: routes}, nil
}

func (c *Contract) getRoute(r *http.Request) *routers.Route {
	return c.routes[routeKey{r.Method, chi.RouteContext(r.Context()).RoutePattern()}]
}

// IsAnonymous reports whether the operation of r needs no token.
func (c *Contract) IsAnonymous(r *http.Request) bool {
	security := c.getRoute(r).Operation.Security
	return security != nil && len(*security) == 0
}

// LimitBody refuses a declared length above the limit unread, and stops any other body at the limit.
func (c *Contract) LimitBody(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		limitBytes := int64(maxBodyBytes)
		if c.IsAnonymous(r) {
			limitBytes = maxAnonymousBodyBytes
		}
		if r.ContentLength > limitBytes {
			WriteError(w, r, &http.MaxBytesError{Limit: limitBytes})
			return
		}
		if r.ContentLength < 0 {
			r.Body = http.MaxBytesReader(w, r.Body, limitBytes)
		}
		next.ServeHTTP(w, r)
	})
}

// ValidateRequest refuses parameters and bodies that do not match their schema.
func (c *Contract) ValidateRequest(next http.Handler) http.Handler {
	// KeepValidatedValue hands handlers exactly what was validated. Decoding the body again would
	// also bind properties whose names differ only in case, which the validator has not checked.
	options := &openapi3filter.Options{SkipSettingDefaults: true, KeepValidatedValue: true}
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		route := c.getRoute(r)
		input := &openapi3filter.RequestValidationInput{Request: r, Route: route, PathParams: getPathParameters(r), Options: options}
		for _, parameters := range []openapi3.Parameters{route.PathItem.Parameters, route.Operation.Parameters} {
			for _, parameter := range parameters {
				if err := openapi3filter.ValidateParameter(r.Context(), input, parameter.Value); err != nil {
					WriteError(w, r, describeViolation("parameter "+parameter.Value.Name, err))
					return
				}
			}
		}
		if body := route.Operation.RequestBody; body != nil {
			if err := openapi3filter.ValidateRequestBody(r.Context(), input, body.Value); err != nil {
				WriteError(w, r, describeViolation("JSON body", err))
				return
			}
		}
		next.ServeHTTP(w, r)
	})
}

func getPathParameters(r *http.Request) map[string]string {
	routeParameters := chi.RouteContext(r.Context()).URLParams
	parameters := make(map[string]string, len(routeParameters.Keys))
	for index, name := range routeParameters.Keys {
		parameters[name] = routeParameters.Values[index]
	}
	return parameters
}

// describeViolation names the property and the rule. It drops the validator's own message, which
// quotes the rejected value, and that may be a password.
func describeViolation(subject string, err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return sizeError
	}
	if readError, ok := errors.AsType[*apperror.Error](err); ok {
		return readError
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return apperror.New(apperror.CodeInvalidRequest, "%s is missing or malformed", subject)
	}
	if path := schemaError.JSONPointer(); len(path) > 0 {
		subject = "property " + strings.Join(path, ".")
	}
	return apperror.New(apperror.CodeInvalidRequest, "%s violates the schema keyword %q", subject, schemaError.SchemaField)
}
