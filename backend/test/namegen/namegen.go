// Package namegen generates invented Arab personal names with skewed popularity, for benchmarks.
package namegen

import (
	_ "embed"
	"math/rand/v2"
	"strings"
)

// Each line is a model-compiled name in Arabic and then its Latin spellings, most popular name first.
// An underscore stands for a space.
var (
	//go:embed given_names.txt
	givenNameLines string
	//go:embed family_names.txt
	familyNameLines string
)

const rareFamilyNameCount = 60_000

// Name is one name in both scripts.
type Name struct {
	Latin  string
	Arabic string
}

type spellings struct {
	arabic string
	latin  []string
}

// Generator returns the same sequence of names for the same seed. It is not safe for concurrent use.
type Generator struct {
	random                  *rand.Rand
	givenNames, familyNames []spellings
	givenRanks, familyRanks *rand.Zipf
}

// New returns a Generator. About a quarter of its names include a spelling of Mohammed.
func New(seed uint64) *Generator {
	random := rand.New(rand.NewPCG(seed, 0))
	generator := &Generator{random: random, givenNames: parseLines(givenNameLines), familyNames: parseLines(familyNameLines)}
	for range rareFamilyNameCount {
		generator.familyNames = append(generator.familyNames, inventFamilyName(random))
	}
	generator.givenRanks = rand.NewZipf(random, 1.1, 1.5, uint64(len(generator.givenNames)-1))
	generator.familyRanks = rand.NewZipf(random, 1.01, 10, uint64(len(generator.familyNames)-1))
	return generator
}

// GenerateName returns a name of one to three given names and a family name, in both scripts.
func (generator *Generator) GenerateName() Name {
	givenNameCount := []int{1, 1, 1, 1, 1, 2, 2, 2, 2, 3}[generator.random.IntN(10)]
	var latin, arabic []string
	addPart := func(part spellings) {
		latin, arabic = append(latin, part.latin[generator.random.IntN(len(part.latin))]), append(arabic, part.arabic)
	}
	for range givenNameCount {
		addPart(generator.givenNames[generator.givenRanks.Uint64()])
	}
	addPart(generator.familyNames[generator.familyRanks.Uint64()])
	return Name{Latin: strings.Join(latin, " "), Arabic: strings.Join(arabic, " ")}
}

// GenerateText returns a name in one script: Arabic for 40% of the calls, Latin for the rest.
func (generator *Generator) GenerateText() string {
	name := generator.GenerateName()
	if generator.random.IntN(10) < 4 {
		return name.Arabic
	}
	return name.Latin
}

func parseLines(lines string) []spellings {
	var names []spellings
	for line := range strings.Lines(lines) {
		fields := strings.Fields(line)
		for index, field := range fields {
			fields[index] = strings.ReplaceAll(field, "_", " ")
		}
		names = append(names, spellings{arabic: fields[0], latin: fields[1:]})
	}
	return names
}
