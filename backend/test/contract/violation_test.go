package contract_test

import (
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// listScalarViolations returns values that violate schema in a URL and in JSON alike, by description.
func listScalarViolations(schema *openapi3.Schema) map[string]any {
	violations := map[string]any{}
	switch {
	case schema.Type.Is(openapi3.TypeString):
		violations["NUL byte"] = "a\x00" + strings.Repeat("a", int(schema.MinLength))
		violations["10,000 characters"] = strings.Repeat("a", 10_000)
		if schema.MaxLength != nil {
			violations["too long"] = strings.Repeat("ع", int(*schema.MaxLength)+1)
		}
		if len(schema.Enum) > 0 || schema.Pattern != "" || schema.Format != "" {
			violations["malformed"] = "' OR 1=1 --"
		}
	case schema.Type.Is(openapi3.TypeInteger), schema.Type.Is(openapi3.TypeNumber):
		violations["not a number"], violations["NaN"], violations["huge"], violations["huge negative"] = "one", "NaN", 1e300, -1e300
		if schema.Min != nil && schema.Max != nil {
			violations["below minimum"], violations["above maximum"] = *schema.Min-1, *schema.Max+1
		}
		if schema.Type.Is(openapi3.TypeInteger) {
			violations["fraction"] = 1.5
		}
	case schema.Type.Is(openapi3.TypeBoolean):
		violations["not a boolean"] = "perhaps"
	}
	return violations
}

// listViolations returns copies of the valid JSON value, each with one violation of schema at any depth, by description.
func listViolations(schema *openapi3.Schema, valid any) map[string]any {
	violations := listScalarViolations(schema)
	if !schema.Nullable {
		violations["null"] = nil
	}
	if schema.MinLength > 0 {
		violations["only spaces"] = strings.Repeat(" ", int(schema.MinLength))
	}
	switch typed := valid.(type) {
	case map[string]any:
		violations["wrong type"] = []any{}
		maps.Copy(violations, listObjectViolations(schema, typed))
	case []any:
		violations["wrong type"] = "text"
		if schema.MaxItems != nil {
			violations["too many items"] = slices.Repeat(typed[:1], int(*schema.MaxItems)+1)
		}
		for description, item := range listViolations(schema.Items.Value, typed[0]) {
			violations["item: "+description] = append([]any{item}, typed[1:]...)
		}
	default:
		violations["wrong type"] = map[string]any{}
	}
	return violations
}

func listObjectViolations(schema *openapi3.Schema, valid map[string]any) map[string]any {
	violations := map[string]any{}
	for name, validProperty := range valid {
		for description, property := range listViolations(schema.Properties[name].Value, validProperty) {
			object := maps.Clone(valid)
			object[name] = property
			violations[name+": "+description] = object
		}
	}
	for _, name := range schema.Required {
		object := maps.Clone(valid)
		delete(object, name)
		violations[name+": missing"] = object
	}
	return violations
}
