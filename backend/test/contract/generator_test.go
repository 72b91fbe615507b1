package contract_test

import (
	"cmp"
	"fmt"
	"maps"
	"math"
	"math/rand/v2"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"pgregory.net/rapid"
)

// textFragments have a meaning in SQL, patterns, tsquery or HTML, or normalize to nothing.
var textFragments = []string{
	"a", "Lina", "محمد", "٣", "7", "😀", "'", `"`, `\`, "%", "_", "?", "@id", "$1", "&|!:*(", "{,}", "<b>", "-", "ـ", "\u0301", "\u202e", "ﷺ", "a b",
}

var dateTimes = []string{"2027-01-11T09:00:00Z", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59+14:00"}

// generator makes seeded values that match a schema.
type generator struct {
	random *rand.Rand
	// idsByResource holds IDs of stored rows. Other resources get an ID that does not exist.
	idsByResource map[string][]string
	// isMinimal leaves out what is optional and takes the smallest sizes.
	isMinimal bool
	// isComplete includes everything that is optional.
	isComplete bool
}

func newGenerator(seed uint64, idsByResource map[string][]string) generator {
	return generator{random: rand.New(rand.NewPCG(seed, seed)), idsByResource: idsByResource}
}

func pickItem[Item any](generator generator, items []Item) Item {
	return items[generator.random.IntN(len(items))]
}

func (generator generator) generateMinimalRequest(operation operation) request {
	generator.isMinimal = true
	return generator.generateRequest(operation)
}

func (generator generator) generateRequest(operation operation) request {
	parameters := openapi3.NewObjectSchema()
	for _, parameter := range operation.Parameters {
		if parameter.Value.Required {
			parameters.Required = append(parameters.Required, parameter.Value.Name)
		}
		// A generated page token is always invalid, and would end the request before its query.
		if parameter.Value.Name != "page" {
			parameters.Properties[parameter.Value.Name] = parameter.Value.Schema
		}
	}
	generated := request{parameters: generator.generateObject(parameters)}
	if before, _, hasID := strings.Cut(operation.path, "/{id}"); hasID {
		generated.parameters["id"] = generator.generateID(before[strings.LastIndex(before, "/")+1:])
	}
	if schema := operation.getBodySchema(); schema != nil {
		generated.body = generator.generateObject(schema)
	}
	return generated
}

// generateID takes a path segment ("courses"), a property name ("courseId") or a target type ("course").
func (generator generator) generateID(resource string) string {
	if ids := generator.idsByResource[getResourceName(resource)]; len(ids) > 0 {
		return pickItem(generator, ids)
	}
	return uuid.NewSHA1(uuid.Nil, fmt.Append(nil, generator.random.Uint64())).String()
}

func (generator generator) generateObject(schema *openapi3.Schema) map[string]any {
	object := map[string]any{}
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		if slices.Contains(schema.Required, name) || generator.isComplete || (!generator.isMinimal && generator.random.IntN(3) == 0) {
			object[name] = generator.generateValue(name, schema.Properties[name])
		}
	}
	if _, hasTarget := object["targetId"]; hasTarget {
		object["targetId"] = generator.generateID(fmt.Sprint(object["targetType"]))
	}
	return object
}

func (generator generator) generateValue(name string, reference *openapi3.SchemaRef) any {
	schema := reference.Value
	switch {
	case strings.HasSuffix(reference.Ref, "/Id"):
		return generator.generateID(name)
	case len(schema.Enum) > 0:
		return pickItem(generator, schema.Enum)
	case schema.Type.Is(openapi3.TypeObject):
		return generator.generateObject(schema)
	case schema.Type.Is(openapi3.TypeArray):
		items := make([]any, generator.generateSize(max(schema.MinItems, 1), min(*cmp.Or(schema.MaxItems, new(uint64(4))), 6)))
		for index := range items {
			items[index] = generator.generateValue(name, schema.Items)
		}
		return items
	case schema.Type.Is(openapi3.TypeBoolean):
		return generator.random.IntN(2) == 0
	case schema.Type.Is(openapi3.TypeString):
		return generator.generateString(schema)
	}
	minimum, maximum := *cmp.Or(schema.Min, new(0.0)), *cmp.Or(schema.Max, new(float64(math.MaxInt32)))
	number := pickItem(generator, []float64{minimum, maximum, minimum + generator.random.Float64()*(maximum-minimum)})
	if schema.Type.Is(openapi3.TypeInteger) {
		return int64(number)
	}
	return number
}

func (generator generator) generateString(schema *openapi3.Schema) string {
	switch {
	case schema.Format == "date-time":
		return pickItem(generator, dateTimes)
	case schema.Pattern != "":
		return rapid.StringMatching(schema.Pattern).Example(generator.random.Int())
	}
	length := int(generator.generateSize(max(schema.MinLength, 1), *cmp.Or(schema.MaxLength, new(uint64(100)))))
	var text []rune
	for len(text) < length {
		text = append(text, []rune(pickItem(generator, textFragments))...)
	}
	// The server trims strings, so a final space would not count towards the length.
	if text[length-1] == ' ' {
		text[length-1] = 'a'
	}
	return string(text[:length])
}

func (generator generator) generateSize(minimum, maximum uint64) uint64 {
	if generator.isMinimal {
		return minimum
	}
	return pickItem(generator, []uint64{minimum, min(minimum+8, maximum), maximum})
}
