// Package validation checks JSON input against the OpenAPI contract, for HTTP bodies and socket frames alike.
package validation

import (
	"encoding/json"
	"errors"
	"strings"
	"unicode"

	"github.com/getkin/kin-openapi/openapi3"

	"zameel/internal/apperror"
)

// SanitizeJSON returns input with strings trimmed and unknown properties removed, or an
// Invalid error when the result violates schema.
func SanitizeJSON(input []byte, schema *openapi3.Schema) ([]byte, error) {
	var value any
	if err := json.Unmarshal(input, &value); err != nil {
		return nil, apperror.NewInvalid("malformed JSON: %v", err)
	}
	value, err := sanitizeValue(value, schema)
	if err != nil {
		return nil, err
	}
	if err := schema.VisitJSON(value); err != nil {
		return nil, apperror.NewInvalid("%s", DescribeError(err))
	}
	return json.Marshal(value)
}

// DescribeError names the property and the violated rule, without the schema dump that kin-openapi appends.
func DescribeError(err error) string {
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return err.Error()
	}
	if path := schemaError.JSONPointer(); len(path) > 0 {
		return strings.Join(path, ".") + ": " + schemaError.Reason
	}
	return schemaError.Reason
}

// Trim removes the characters that JavaScript's String.prototype.trim removes, so that the app
// and the server count the same length.
func Trim(text string) string {
	return strings.TrimFunc(text, func(character rune) bool {
		return character == '\uFEFF' || (unicode.IsSpace(character) && character != '\u0085')
	})
}

func sanitizeValue(value any, schema *openapi3.Schema) (any, error) {
	switch typed := value.(type) {
	case string:
		if strings.ContainsRune(typed, 0) {
			return nil, apperror.NewInvalid("a string contains a NUL character")
		}
		return Trim(typed), nil
	case []any:
		return sanitizeArray(typed, schema)
	case map[string]any:
		return sanitizeObject(typed, schema)
	}
	return value, nil
}

func sanitizeArray(items []any, schema *openapi3.Schema) ([]any, error) {
	if schema.Items == nil {
		return items, nil
	}
	for index, item := range items {
		sanitized, err := sanitizeValue(item, schema.Items.Value)
		if err != nil {
			return nil, err
		}
		items[index] = sanitized
	}
	return items, nil
}

// sanitizeObject drops unknown properties. Go's decoder ignores the case of keys, so a kept
// "TEXT" would overwrite the validated "text".
func sanitizeObject(object map[string]any, schema *openapi3.Schema) (map[string]any, error) {
	known := make(map[string]any, len(object))
	for name, property := range object {
		propertySchema := schema.Properties[name]
		if propertySchema == nil {
			propertySchema = schema.AdditionalProperties.Schema
		}
		if propertySchema == nil {
			continue
		}
		sanitized, err := sanitizeValue(property, propertySchema.Value)
		if err != nil {
			return nil, err
		}
		known[name] = sanitized
	}
	return known, nil
}
