"""The built-in translation model: grammar transfer with statistics learned from the project's own sentences."""
